import type { Command } from "commander";

/** The commands of a computer that acts as a phone. Each loads its own code when it runs. */
export function addDeviceCommands(program: Command): void {
  program.commandsGroup("On any other computer:");

  program
    .command("discover")
    .description("list the companions on this network")
    .action(async () => (await import("./device/discover")).discover());
  program
    .command("pair")
    .description("pair with a companion")
    .argument("[host:port]", "its address; found by itself if left out")
    .option("--code <digits>", "the 6-digit code that it shows")
    .action(async (address, options) => (await import("./device/pair")).pair(address, options));
  program
    .command("status")
    .description("show the paired computer and whether it answers")
    .action(async () => (await import("./device/status")).status());
  program
    .command("forget")
    .description("end the pairing")
    .action(async () => (await import("./device/forget")).forget());

  program
    .command("backup")
    .description("back up the photos and videos in a folder")
    .argument("<dir>", "the folder, taken with its subfolders")
    .option("--watch", "keep running, and back up what appears")
    .action(async (dir, options) => (await import("./device/backup")).backup(dir, options));
  program
    .command("free-up")
    .description("remove what is proven to be backed up")
    .argument("<dir>", "a folder that was backed up")
    .option("-y, --yes", "do not ask first")
    .action(async (dir, options) => (await import("./device/free-up")).freeUp(dir, options));

  program
    .command("put")
    .description("upload files and folders")
    .argument("<path...>", "files and folders on this computer")
    .option("--to <folder>", "the library folder; the root if left out")
    .option("--replace", "move a file of the same name to the trash, rather than keep both")
    .action(async (paths, options) => (await import("./device/put")).put(paths, options));
  program
    .command("get")
    .description("download a file or a folder")
    .argument("<path>", "a path in the library")
    .argument("<dir>", "the folder on this computer to put it in")
    .action(async (path, dir) => (await import("./device/get")).get(path, dir));
  program
    .command("ls")
    .description("list a library folder")
    .argument("[path]", "a path in the library", "/")
    .action(async (path) => (await import("./device/ls")).ls(path));
  program
    .command("mkdir")
    .description("make a library folder, with any missing parents")
    .argument("<path>", "a path in the library")
    .action(async (path) => (await import("./device/mkdir")).mkdir(path));
  program
    .command("mv")
    .description("move or rename in the library")
    .argument("<from>", "a file or a folder")
    .argument("<to>", "a folder to move it into, or its new path")
    .action(async (from, to) => (await import("./device/mv")).mv(from, to));
  program
    .command("rm")
    .description("move a file or a folder to the library's trash")
    .argument("<path>", "a path in the library")
    .action(async (path) => (await import("./device/rm")).rm(path));
}
