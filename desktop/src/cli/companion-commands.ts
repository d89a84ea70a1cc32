import { Argument, type Command, InvalidArgumentError } from "commander";

function portNumber(text: string): number {
  if (/^\d{1,5}$/.test(text) && Number(text) <= 65535) return Number(text);
  throw new InvalidArgumentError("A port is a number from 0 to 65535.");
}

function nonEmpty(text: string): string {
  if (text.trim() === "") throw new InvalidArgumentError("It cannot be empty.");
  return text;
}

/** The commands of the computer that keeps the library. Each loads its own code when it runs. */
export function addCompanionCommands(program: Command): void {
  program.commandsGroup("On the computer that keeps the library:");
  program
    .command("serve")
    .description("run the companion")
    .option("--library <dir>", "the library's folder (default: the last one, at first ~/Homeward)", nonEmpty)
    .option("--new-library", "start a library in the folder although the one that was there is missing")
    .option(
      "--host <addr>",
      "listen on this address only (default: loopback and every private one)",
      nonEmpty,
    )
    .option("--port <n>", "the port that phones connect to (default: 47810)", portNumber)
    .option("--no-open", "do not open the page in a browser")
    .option("--quiet", "print errors only")
    .action(async (options) => (await import("./companion/serve")).serve(options));
  program
    .command("code")
    .description("open pairing, and print a new code")
    .action(async () => (await import("./companion/code")).code());
  program
    .command("devices")
    .description("list the paired devices")
    .action(async () => (await import("./companion/devices")).devices());
  program
    .command("revoke")
    .description("remove a paired device")
    .argument("<id>", "as `devices` lists it")
    .action(async (id) => (await import("./companion/revoke")).revoke(id));
  program
    .command("reset-identity")
    .description("make a new identity, after which every device must pair again")
    .option("--yes", "do not ask first")
    .action(async (options) => (await import("./companion/reset-identity")).resetIdentity(options));
  program
    .command("check")
    .description("read every file again, and list the damaged ones")
    .action(async () => (await import("./companion/check")).check());
  program
    .command("autostart")
    .description("start the companion at login")
    .addArgument(new Argument("<state>").choices(["on", "off"]))
    .action(async (state) => (await import("./companion/autostart")).autostart(state === "on"));
}
