// The child process that decodes: one job at a time, until the companion lets go of it.
import type { RenderJob, RenderResult } from "./messages";
import { render } from "./render";

process.title = "homeward-thumbnails";
process.on("disconnect", () => process.exit());
process.on("message", async (job: RenderJob) => {
  const result = await render(job).catch((): RenderResult => ({ outcome: "failed" }));
  if (process.connected) process.send?.(result);
});
