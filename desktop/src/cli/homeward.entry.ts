import { Command } from "commander";
import { description, version } from "../../../package.json";
import { addCompanionCommands } from "./companion-commands";
import { addDeviceCommands } from "./device-commands";
import { runProgram } from "./output";

const program = new Command("homeward").description(description).version(version);
addCompanionCommands(program);
addDeviceCommands(program);
await runProgram(program);
