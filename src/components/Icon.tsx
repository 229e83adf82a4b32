import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons";
import type { ComponentProps, ReactElement } from "react";
import { colours } from "@/theme/colours";

export type IconName = ComponentProps<typeof MaterialDesignIcons>["name"];

interface IconProps {
  name: IconName;
  size?: number;
  colour?: string;
}

/** Decoration only: the control around it carries the accessible name. */
export function Icon({
  name,
  size = 20,
  colour = colours.text,
}: IconProps): ReactElement {
  return (
    <MaterialDesignIcons name={name} size={size} color={colour} aria-hidden />
  );
}
