export type Routes = {
  Home: undefined;
  MediaPicker: undefined;
  SongPicker: undefined;
  Options: undefined;
  Analysis: undefined;
  Preview: undefined;
  Export: undefined;
  Editor: undefined;
  Projects: undefined;
  Settings: undefined;
  Licences: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
