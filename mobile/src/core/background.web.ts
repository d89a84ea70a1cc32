// A browser has no background task: the demo works while its page is open.
export {};
