import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { ownFiles } from "@/services/ownFiles/ownFiles";
import { addFiles } from "@/store/addingFiles";

interface OwnFilesView {
  /** Opens the file dialog; null where the library is the phone's. */
  choose: (() => void) | null;
  isDragOver: boolean;
}

export function useOwnFiles(): OwnFilesView {
  const [isDragOver, setIsDragOver] = useState(false);
  useFocusEffect(
    useCallback(() => ownFiles?.watchDrops(setIsDragOver, addFiles), []),
  );
  const choose = (): void => void ownFiles?.choose().then(addFiles);
  return { choose: ownFiles && choose, isDragOver };
}
