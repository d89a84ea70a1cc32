#!/usr/bin/env node
// CommonJS, because Node sizes its thread pool when it first uses it, which loading an ES module does.
// Flushes that wait side by side cost little more than one.
process.env.UV_THREADPOOL_SIZE ??= "16";
const bundle = "./homeward.js";
void import(bundle);
