import { type FormEvent, useState } from "react";
import type { LibraryChoice } from "../../../admin/api";
import { call, useAction, useAdmin } from "../../lib/admin";
import { strings } from "../../strings";
import { Button } from "../ui/button";
import { Dialog, DialogButtons } from "../ui/dialog";
import { Loaded } from "../ui/loaded";
import { Note } from "../ui/tone";
import { FolderBrowser } from "./folder-browser";

const words = strings.chooser;

function LeftBehind({ choice: { kind, leftBehind }, root }: { choice: LibraryChoice; root: string }) {
  if (kind === "current") return null;
  if (leftBehind === 0) return <Note tone="success">{words.nothingLeft}</Note>;
  return (
    <Note tone="warning">{leftBehind === null ? words.leftUnknown : words.leftBehind(leftBehind, root)}</Note>
  );
}

function Review({ root, path, back, close }: { root: string; path: string; back(): void; close(): void }) {
  const weighed = useAdmin("weighLibrary", { gcTime: 0 }, { path });
  const choose = useAction(
    () => call("chooseLibrary", { path }).then(close),
    () => words.chosen,
  );
  const canChoose = weighed.isSuccess && weighed.data.kind !== "current" && !choose.isPending;
  return (
    <>
      <Loaded query={weighed}>
        {(choice) => (
          <>
            <div className="rounded-2xl border bg-page p-3.5">
              <p className="wrap-anywhere font-mono font-semibold text-small">{choice.path}</p>
              <p className="mt-1 text-muted text-small">{words.kinds[choice.kind](choice.files)}</p>
            </div>
            <LeftBehind choice={choice} root={root} />
          </>
        )}
      </Loaded>
      <DialogButtons>
        <Button autoFocus onClick={back}>
          {words.back}
        </Button>
        <Button variant="primary" disabled={!canChoose} onClick={() => choose.mutate()}>
          {words.use}
        </Button>
      </DialogButtons>
    </>
  );
}

function Steps({ root, close }: { root: string; close(): void }) {
  const [path, setPath] = useState(root);
  const [reviewing, setReviewing] = useState(false);
  if (reviewing) return <Review root={root} path={path} back={() => setReviewing(false)} close={close} />;

  function review(event: FormEvent) {
    event.preventDefault();
    setReviewing(true);
  }
  return (
    <form onSubmit={review} className="flex flex-col gap-3">
      <FolderBrowser path={path} onChange={setPath} />
      <DialogButtons>
        <Button onClick={close}>{strings.cancel}</Button>
        <Button type="submit" variant="primary" disabled={path.trim() === ""}>
          {words.next}
        </Button>
      </DialogButtons>
    </form>
  );
}

export function FolderChooser({ root }: { root: string }) {
  return (
    <Dialog
      trigger={<Button>{strings.library.change}</Button>}
      title={words.title}
      hint={words.hint}
      className="max-w-lg"
    >
      {(close) => <Steps root={root} close={close} />}
    </Dialog>
  );
}
