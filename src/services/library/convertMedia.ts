import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { Fault } from "@/mix/fault";
import { mediaTools } from "../../../modules/media-tools";
import { KEPT, makeFile, newFolderIn } from "../files/folders";
import { localFile } from "../files/localFile";
import { runNativeJob } from "../files/nativeJob";
import type { MediaLibrary } from "./types";

const JPEG_QUALITY = 0.95;

async function writeJpeg(source: File, target: File): Promise<void> {
  const context = ImageManipulator.manipulate(source.uri);
  const image = await context.renderAsync().finally(() => context.release());
  const saved = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  await new File(saved.uri).move(new File(target.uri));
}

/** The copy is a kept file, since the mix will refer to it. */
export const convertMedia: MediaLibrary["convert"] = async (
  uri,
  kind,
  transfer,
) => {
  const source = await localFile(uri);
  const folder = newFolderIn(KEPT);
  const copying =
    kind === "photo"
      ? makeFile(folder, "photo.jpg", (target) => writeJpeg(source, target))
      : makeFile(folder, "clip.mp4", (target) =>
          runNativeJob(
            (job) => mediaTools.convertClip(job, source.uri, target.uri),
            transfer,
          ),
        );
  try {
    return (await copying).uri;
  } catch (error) {
    // Any other failure means that the phone cannot decode the file either.
    if (error instanceof Fault) throw error;
    return null;
  }
};
