import { spawn } from "node:child_process";
import { once } from "node:events";
import { delimiter, join } from "node:path";
import { createInterface } from "node:readline";
import { MAX_REPLY_BYTES } from "@homeward/engine";
import { HomewardError } from "@homeward/protocol";
import { MODULE, run } from "../tools";

export const JARS = ["/usr/share/java/okhttp.jar", "/usr/share/java/okio.jar"];

/** Compiles the module's portable Kotlin into `folder`, and runs it on a JVM as the engine's `Transport`. */
export async function startDriver(folder) {
  const jar = join(folder, "driver.jar");
  const sources = [
    join(MODULE, "android/src/main/java/app/homeward/device/portable"),
    join(import.meta.dirname, "Driver.kt"),
  ];
  await run("kotlinc", [...sources, "-cp", JARS.join(delimiter), "-include-runtime", "-d", jar]);
  const jvm = spawn("java", ["-cp", [jar, ...JARS].join(delimiter), "DriverKt"], {
    stdio: ["pipe", "pipe", "inherit"],
  });

  const waiting = new Map();
  createInterface(jvm.stdout).on("line", (line) => {
    const [id, code, text] = line.split("\t");
    const { resolve, reject, onMoved } = waiting.get(id);
    if (code === "moved") onMoved?.(Number(text));
    else if (code === "ok") resolve(Buffer.from(text, "base64"));
    else reject(new HomewardError(code, text));
  });
  const tell = (...fields) => jvm.stdin.write(`${fields.join("\t")}\n`);
  const ask = (verb, fields, signal?, onMoved?) =>
    new Promise((resolve, reject) => {
      const id = String(waiting.size);
      waiting.set(id, { resolve, reject, onMoved });
      tell(verb, id, ...fields);
      signal?.addEventListener("abort", () => jvm.stdin.writable && tell("cancel", id));
    });

  return {
    async request({
      host,
      port,
      path,
      method,
      fingerprint,
      lane,
      idleTimeoutMs,
      headers,
      body = [],
      signal,
      onMoved,
    }) {
      const fields = [
        `https://${host}:${port}${path}`,
        method,
        fingerprint,
        lane,
        idleTimeoutMs,
        MAX_REPLY_BYTES,
      ];
      const content = [Buffer.from(body).toString("base64"), ...Object.entries(headers).flat()];
      const reply = await ask("request", [...fields, ...content], signal, onMoved);
      return { status: reply.readUInt16BE(), body: reply.subarray(2) };
    },
    probe: ({ host, port }, timeoutMs) => ask("probe", [host, port, timeoutMs]),
    loseWifi: () => tell("loseWifi", ""),
    place: async (...fields) => String(await ask("place", fields)) === "true",
    async close() {
      jvm.stdin.end();
      await once(jvm, "close");
    },
  };
}
