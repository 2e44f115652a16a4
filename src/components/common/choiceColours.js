/** The `color` of an option's words, and the `fill` style around them. */
export function choiceColours(colors, isChosen) {
  return {
    color: isChosen ? colors.onPrimary : colors.primary,
    fill: {
      backgroundColor: isChosen ? colors.primary : colors.background,
      borderColor: isChosen ? colors.primary : colors.outlineVariant,
    },
  };
}
