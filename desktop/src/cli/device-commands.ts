import type { Command } from "commander";

/** The commands of a computer that acts as a phone. Each loads its own code when it runs. */
export function addDeviceCommands(program: Command): void {
  program.commandsGroup("On any other computer:");
}
