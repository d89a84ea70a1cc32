import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { getEngine } from "./engine";

const TASK = "backup";

defineTask(TASK, async () => {
  await (await getEngine()).runOnce();
  return BackgroundTaskResult.Success;
});
registerTaskAsync(TASK, { minimumInterval: 15 }).catch(console.warn);
