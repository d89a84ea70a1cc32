import type { FolderColor } from "@homeward/protocol";
import type { LucideIcon } from "lucide-react-native";
import File from "lucide-react-native/icons/file";
import FileArchive from "lucide-react-native/icons/file-archive";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FileText from "lucide-react-native/icons/file-text";
import Film from "lucide-react-native/icons/film";
import Folder from "lucide-react-native/icons/folder";
import Image from "lucide-react-native/icons/image";
import Music from "lucide-react-native/icons/music";
import Presentation from "lucide-react-native/icons/presentation";
import { View } from "react-native";
import { IconTile } from "@/components/ui";
import { mimeOf } from "./outgoing-file";

const ICONS_BY_TYPE: [RegExp, LucideIcon][] = [
  [/^image\//, Image],
  [/^video\//, Film],
  [/^audio\//, Music],
  [/spreadsheet|excel|csv|numbers/, FileSpreadsheet],
  [/presentation|powerpoint|keynote/, Presentation],
  [/^text\/|pdf|word|document|pages|rtf|epub/, FileText],
  [/zip|x-tar|rar|compressed/, FileArchive],
];

interface FileIconProps {
  name: string;
  isFolder?: boolean;
  color?: FolderColor | null;
}

export function FileIcon({ name, isFolder, color }: FileIconProps) {
  if (!isFolder) {
    const type = mimeOf(name);
    return (
      <IconTile
        size={40}
        tone="muted"
        icon={ICONS_BY_TYPE.find(([types]) => types.test(type))?.[1] ?? File}
      />
    );
  }
  return (
    <View>
      <IconTile size={40} icon={Folder} />
      {color && (
        <View
          testID={`color-${color}`}
          className="absolute -right-1 -bottom-1 h-4 w-4 rounded-full border-2 border-page"
          style={{ backgroundColor: color }}
        />
      )}
    </View>
  );
}
