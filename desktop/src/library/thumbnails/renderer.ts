import { type ChildProcess, fork } from "node:child_process";
import { constants, setPriority } from "node:os";
import { builtPath } from "../../built";
import type { RenderJob, RenderResult } from "./messages";

export interface RendererOptions {
  program?: string;
  /** A job that takes longer has hung. */
  timeoutMs?: number;
  idleMs?: number;
}

/** Decodes in a child process of low priority, which is started when needed and ended when idle. */
export class Renderer {
  private child: ChildProcess | null = null;
  private idleTimer: NodeJS.Timeout | undefined;
  private readonly options: Required<RendererOptions>;

  constructor(options: RendererOptions = {}) {
    this.options = { program: builtPath("thumbnailer.js"), timeoutMs: 90_000, idleMs: 10_000, ...options };
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  /** One at a time. A crash or a hang ends the process, and only this job. */
  render(job: RenderJob): Promise<RenderResult> {
    clearTimeout(this.idleTimer);
    const child = this.child ?? this.start();
    return new Promise((resolve) => {
      const finish = (result: RenderResult) => {
        clearTimeout(deadline);
        child.off("message", finish).off("exit", fail).off("error", fail);
        this.idleTimer = setTimeout(() => this.stop(), this.options.idleMs).unref();
        resolve(result);
      };
      const fail = () => {
        this.stop();
        finish({ outcome: "failed" });
      };
      const deadline = setTimeout(fail, this.options.timeoutMs);
      child.on("message", finish).on("exit", fail).on("error", fail);
      if (child.connected) child.send(job);
    });
  }

  stop(): void {
    this.child?.kill("SIGKILL");
    this.child = null;
  }

  private start(): ChildProcess {
    const child = fork(this.options.program, {
      serialization: "advanced",
      execArgv: [],
      stdio: ["ignore", "ignore", "ignore", "ipc"],
    });
    const forget = () => {
      if (this.child === child) this.child = null;
    };
    child.on("exit", forget).on("error", forget);
    try {
      // Not the lowest, at which a busy computer would starve a picture that someone is waiting for.
      if (child.pid !== undefined) setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
    } catch {
      // Some sandboxes refuse, and pictures are still wanted there.
    }
    this.child = child;
    return child;
  }
}
