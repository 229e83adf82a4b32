export interface Filter {
  id: string;
  name: string;
}

export const NO_FILTER = "original";

/** Each is drawn by `engine/looks/filters/<id>.glsl`. */
export const FILTERS: Filter[] = [
  { id: NO_FILTER, name: "Original" },
  { id: "vivid", name: "Vivid" },
  { id: "warm", name: "Warm" },
  { id: "cool", name: "Cool" },
  { id: "sunset", name: "Sunset" },
  { id: "pastel", name: "Pastel" },
  { id: "matte", name: "Matte" },
  { id: "vintage", name: "Vintage" },
  { id: "neon", name: "Neon" },
  { id: "silver", name: "Silver" },
  { id: "noir", name: "Noir" },
  { id: "cinematic", name: "Cinematic" },
];
