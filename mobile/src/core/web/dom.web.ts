// The parts of a phone's system that the demo draws itself, over the app and outside React.

const STYLES = `
.system { font: 14px/1.35 system-ui, sans-serif; color: light-dark(#1c1c1e, #f2f2f7); color-scheme: light dark }
.system button, .system summary { font: inherit; color: inherit; background: none; border: 0; cursor: pointer }
.system button { min-height: 44px; padding: 0 14px }
.system button:active { opacity: .6 }
.system b, .system span { display: block }
.system-card { background: light-dark(#f7f7f9, #2c2c2e); border: 0; border-radius: 18px; box-shadow: 0 6px 28px #0005 }
dialog.system { width: 270px; padding: 20px 16px 6px; text-align: center }
dialog.system::backdrop { background: #0007 }
dialog.system form { display: flex; justify-content: space-around; margin-top: 10px; color: light-dark(#0060d0, #6cb2ff) }
.system-shade { position: fixed; inset: 0 8px auto; z-index: 2147483647; max-width: 420px; margin: auto; pointer-events: none }
.system-shade > * { pointer-events: auto }
.system-shade > summary { width: fit-content; margin: auto; padding: 0 14px 1px; font-size: 10px; line-height: 13px; list-style: none;
  border-radius: 0 0 10px 10px; background: light-dark(#dcdce1, #3a3a3c) }
.system-notice { display: flex; align-items: center; margin-top: 6px }
.system-notice > :first-child { flex: 1; padding: 12px 0 12px 16px; text-align: start }
.system-notice progress { width: 100%; accent-color: #3b82f6 }
`;

export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const made = Object.assign(document.createElement(tag), properties);
  made.append(...children);
  return made;
}

document.head.append(element("style", {}, STYLES));

/** A system alert. Gives the chosen button, or "" if it was dismissed. */
export function showAlert(title: string, message: string, choices: string[]): Promise<string> {
  const dialog = element(
    "dialog",
    { className: "system system-card", ariaLabel: title },
    element("b", {}, title),
    element("span", {}, message),
    element("form", { method: "dialog" }, ...choices.map((value) => element("button", { value }, value))),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}
