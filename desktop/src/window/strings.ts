// Every word of the page. Another language is another object of this type.
import type { Os } from "@homeward/protocol";
import { countOf, formatBytes } from "../cli/format";

const files = (count: number) => countOf(count, "file");

const FIREWALL: Record<Os, string> = {
  mac: "In System Settings, under Network, Firewall, Options, allow incoming connections for “node”.",
  windows: "Set this network to Private, and let Node.js through Windows Firewall on private networks.",
  linux: "Open them in your firewall, such as ufw or firewalld.",
};

export const strings = {
  name: "Homeward",
  number: (count: number) => count.toLocaleString("en"),
  bytes: formatBytes,
  cancel: "Cancel",
  loading: "Loading",
  justNow: "just now",
  destinations: { label: "Sections", home: "Home", library: "Library", trash: "Trash", settings: "Settings" },

  away: {
    stopped: {
      title: "Homeward is not running",
      hint: "Phones keep their backups waiting. To start it again and open a new page, run:",
    },
    noToken: {
      title: "Open this page from Homeward",
      hint: "The page needs the link that Homeward makes each time it starts. To open it, run:",
    },
    failed: "Homeward needs a restart",
    command: "homeward serve",
  },

  status: {
    driveMissing: {
      word: "Drive missing",
      title: "The library’s drive is missing",
      hint: "Nothing is written or forgotten while it is away. Plug it in, or point to its new place under Library.",
    },
    moving: {
      word: "Transferring",
      title: "Files are on their way",
      hint: "Keep this computer awake until they have arrived.",
    },
    noNetwork: {
      word: "No network",
      title: "Phones cannot reach this computer",
      hint: "Homeward is not on a private network. Connect to the same Wi-Fi or router as your phone.",
    },
    scanning: {
      word: "Reading library",
      title: "Reading the library",
      hint: "Homeward is looking for files that were added or changed.",
    },
    unpaired: {
      word: "Ready to pair",
      title: "Ready for your phone",
      hint: "Pair it once, and its photos and videos come home over Wi-Fi.",
    },
    ready: {
      word: "Ready",
      title: "Ready for backups",
      hint: "Your devices back up here whenever they are on this network.",
    },
  },
  counters: { files: "Files", stored: "Stored", free: "Free", unknown: "–" },

  welcome: {
    title: "Welcome to Homeward",
    hint: "Your photos and files are kept as plain files, in a folder that you choose.",
    done: "Done",
  },

  devices: {
    title: "Devices",
    none: "No device is paired yet",
    noneHint: "Open Homeward on your phone, choose this computer, and enter the pairing code.",
    connected: "Connected",
    seen: (ago: string) => `Seen ${ago}`,
    lastBackup: (ago: string) => `Last backup ${ago}`,
    noBackup: "No backup yet",
    remove: "Remove",
    removeNamed: (name: string) => `Remove ${name}`,
    confirm: (name: string) => `Remove ${name}?`,
    confirmHint:
      "It stops backing up, and can no longer see the library until it pairs again. Its files stay here.",
    removed: (name: string) => `${name} was removed`,
  },

  transfers: {
    title: "Transfers",
    none: "Nothing is being transferred",
    noneHint: "Large files show their progress here as they arrive or leave.",
    up: (device: string) => `From ${device}`,
    down: (device: string) => `To ${device}`,
    progress: (done: number, total: number) => `${formatBytes(done)} of ${formatBytes(total)}`,
    more: (count: number) => `and ${count} more`,
  },

  pairing: {
    title: "Pair a device",
    hint: (computer: string) => `On the phone, choose ${computer} and enter:`,
    code: "Pairing code",
    expires: (left: string) => `Expires in ${left}`,
    idle: "Pairing is closed until you ask for a code.",
    lockedOut:
      "Too many wrong codes closed pairing. If they were not yours, someone on this network was guessing.",
    newCode: "New code",
    fingerprint: "Fingerprint",
    fingerprintHint: "The phone shows the same one.",
  },

  hints: {
    title: "Phone can’t find this computer?",
    firewall: "Firewall",
    firewallHint: (os: Os, port: number) => `Phones need TCP port ${port} and UDP port 5353. ${FIREWALL[os]}`,
    guest: "Guest network",
    guestHint:
      "Guest Wi-Fi keeps devices apart, and so can a VPN. Put the phone and this computer on the main network.",
  },

  library: {
    title: "Library folder",
    hint: "Plain files, which stay yours with or without Homeward. What you add here appears on your phone.",
    open: "Open",
    change: "Change…",
    usage: (count: number, bytes: number, free: number) =>
      `${files(count)} · ${formatBytes(bytes)} · ${formatBytes(free)} free`,
    missing: "The library is not at this place. Plug its drive in, or choose Change if you moved it.",
  },

  chooser: {
    title: "Choose the library folder",
    hint: "Homeward moves no files. To move the library, move its folder first and then choose it here.",
    path: "Folder",
    up: "Parent folder",
    home: "Home",
    empty: "No folders inside.",
    absent: "This folder will be created.",
    next: "Continue",
    back: "Back",
    use: "Use this folder",
    kinds: {
      current: () => "This is the library’s folder already.",
      moved: (count: number) => `Your library is in this folder, with ${files(count)}.`,
      other: (count: number) =>
        `Another Homeward library is in this folder, with ${files(count)}. Phones will back up whatever it lacks.`,
      new: (count: number) =>
        count > 0
          ? `A new library starts here. Paired phones will see the ${files(count)} that it holds.`
          : "A new, empty library starts here. Phones will back up again whatever they still have.",
    },
    leftBehind: (count: number, root: string) =>
      `${files(count)} would be left behind in ${root}. Nothing is deleted, but phones no longer see what stays there.`,
    leftUnknown: "The present library’s drive is missing. Whatever this folder lacks is left behind on it.",
    nothingLeft: "No files are left behind.",
    chosen: "The library folder was changed",
  },

  check: {
    title: "Check library",
    hint: "Reads every file again, to find any that have been damaged on the disk.",
    start: "Check now",
    progress: (checked: number, total: number) =>
      `${checked.toLocaleString("en")} of ${files(total)} checked`,
    sound: (count: number) => `${files(count)} checked, none damaged.`,
    damaged: (count: number, total: number) =>
      `${count.toLocaleString("en")} of ${files(total)} damaged. A phone that still has one sends it again.`,
  },

  locks: {
    title: "Locked folders",
    hint: "A PIN hides a folder from phones. It does not encrypt the files on this computer.",
    none: "No folder has a PIN.",
    reset: "Reset PIN",
    resetNamed: (path: string) => `Reset PIN of ${path}`,
    confirm: (name: string) => `Reset the PIN of ${name}?`,
    confirmHint:
      "The folder opens on every paired device, and its photos appear in the grid, until a new PIN is set on a phone.",
    done: "The PIN was removed",
  },

  trash: {
    title: "Trash",
    hint: "What is deleted or replaced through Homeward stays here for 30 days.",
    none: "The trash is empty",
    noneHint: "Files that you delete from the library on a phone can be restored here.",
    deleted: (ago: string) => `Deleted ${ago}`,
    restore: "Restore",
    restoreNamed: (name: string) => `Restore ${name}`,
    restored: (path: string) => `Restored to ${path}`,
    more: "Show more",
    empty: "Empty trash",
    confirm: "Empty the trash?",
    confirmHint: (count: number, bytes: number) =>
      `${countOf(count, "item")} (${formatBytes(bytes)}) will be deleted for good. This cannot be undone.`,
    emptied: "The trash was emptied",
  },

  settings: {
    computer: "This computer",
    noAddress: (port: number) => `127.0.0.1:${port}, this computer only`,
    autostart: "Start at login",
    autostartHint: "Phones can back up only while Homeward is running.",
    identity: "Identity",
    identityHint:
      "Phones trust this fingerprint and no other. Regenerate it if this computer’s keys may have been copied.",
    regenerate: "Regenerate identity",
    confirm: "Regenerate the identity?",
    confirmHint: "Every device is removed, shows a warning, and must pair again. The library stays as it is.",
    regenerated: "This computer has a new identity",
  },
};
