// The thread that seals and opens chunks, in memory that it shares with the main one.
import { runCipher } from "./cipher";
import { answerRequests } from "./thread";

answerRequests(runCipher);
