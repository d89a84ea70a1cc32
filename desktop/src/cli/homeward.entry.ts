#!/usr/bin/env node
import { Command } from "commander";
import { description, version } from "../../../package.json";
import { addDeviceCommands } from "./device-commands";
import { runProgram } from "./output";

const program = new Command("homeward").description(description).version(version);
addDeviceCommands(program);
await runProgram(program);
