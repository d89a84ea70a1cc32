import type { ShownNotice } from "@homeward/testkit/bridge/api";
import { i18n } from "@/i18n";
import { describeNotice, type NoticeText } from "../notice-text";
import { element } from "./dom.web";

const HEADS_UP_MS = 5000;

interface ShadeHandlers {
  open(screen: NoticeText["opens"]): void;
  act(action: NonNullable<NoticeText["action"]>["id"]): void;
  dismiss(id: string): void;
}

/** The notification shade: a tab at the top of the page, which opens by itself for a notice with a sound. */
export function createShade({ open, act, dismiss }: ShadeHandlers) {
  const tab = element("summary", {});
  const list = element("div", { role: "log", ariaLabel: "Notifications" });
  const shade = element("details", { className: "system system-shade", hidden: true }, tab, list);
  document.body.append(shade);
  let folding: ReturnType<typeof setTimeout> | undefined;

  function card({ id, notice }: ShownNotice): HTMLElement {
    const { title, body, opens, action } = describeNotice(notice, i18n.t);
    const ongoing = notice.kind === "progress";
    const tap = () => {
      shade.open = false;
      if (!ongoing) dismiss(id);
      open(opens);
    };
    const content = element("button", { onclick: tap }, element("b", {}, title), element("span", {}, body));
    if (ongoing) content.append(element("progress", { max: notice.total, value: notice.done }));
    const made = element("article", { className: "system-card system-notice" }, content);
    if (action) made.append(element("button", { onclick: () => act(action.id) }, action.title));
    if (!ongoing) made.append(element("button", { ariaLabel: "Dismiss", onclick: () => dismiss(id) }, "✕"));
    made.dataset.testid = `notification-${notice.kind}`;
    return made;
  }

  return (showing: ShownNotice[], sounded?: string) => {
    shade.hidden = showing.length === 0;
    tab.textContent = showing.length === 1 ? "1 notification" : `${showing.length} notifications`;
    list.replaceChildren(...showing.map(card));
    if (shade.hidden) shade.open = false;
    if (!sounded) return;
    shade.open = true;
    clearTimeout(folding);
    folding = setTimeout(() => shade.removeAttribute("open"), HEADS_UP_MS);
  };
}
