import { Animated } from "react-native";

// Paper always asks for the native driver, which a browser lacks and warns of.
const { timing } = Animated;
const timingInScript: typeof timing = (value, config) =>
  timing(value, { ...config, useNativeDriver: false });
Object.assign(Animated, { timing: timingInScript });
