import backup from "@/locales/en/backup.json";
import common from "@/locales/en/common.json";
import errors from "@/locales/en/errors.json";
import files from "@/locales/en/files.json";
import freeUp from "@/locales/en/free-up.json";
import notifications from "@/locales/en/notifications.json";
import photos from "@/locales/en/photos.json";
import settings from "@/locales/en/settings.json";
import setup from "@/locales/en/setup.json";
import system from "@/locales/en/system.json";
import transfers from "@/locales/en/transfers.json";
import viewer from "@/locales/en/viewer.json";

/** One namespace a file. English is the source of the keys' types, and the fallback. */
export const english = {
  backup,
  common,
  errors,
  files,
  "free-up": freeUp,
  notifications,
  photos,
  settings,
  setup,
  system,
  transfers,
  viewer,
};

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof english;
  }
}
