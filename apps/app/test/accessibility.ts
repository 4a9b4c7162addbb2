import {
  isHiddenFromAccessibility,
  screen,
} from "@testing-library/react-native";

function getText(element) {
  return typeof element === "string"
    ? element
    : element.children.map(getText).join("");
}

function isLabelled(element) {
  const { props } = element;
  const label = props["aria-label"] ?? props.accessibilityLabel;
  // A read-only input is selectable text, which a label would make read twice.
  if (element.type === "TextInput") return Boolean(label ?? props.readOnly);
  // Icon fonts draw their glyphs from the private use area.
  const text = getText(element).replace(/[\ue000-\uf8ff]/g, "");
  return (
    Boolean(props.role ?? props.accessibilityRole) && Boolean(label ?? text)
  );
}

/** Describes each visible control that lacks a role or a label. */
export function findUnlabelledControls() {
  return screen.UNSAFE_root.findAll(
    (element) =>
      typeof element.type === "string" &&
      (element.type === "TextInput" ||
        (element.props.accessible && element.props.onClick)) &&
      !isLabelled(element) &&
      !isHiddenFromAccessibility(element),
  ).map((element) => `${element.type} "${getText(element)}"`);
}
