/** What the engine has seen of one clip or photo. Times are source seconds. */
export interface Survey {
  moments: { t: number; quality: number; liveliness: number }[];
}

/** By media item id. An item without a survey is cut blind. */
export type Surveys = Record<string, Survey>;
