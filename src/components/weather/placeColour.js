/** The colour that ties a place's marker to its row. Only a current fix has one. */
export function placeColour({ id, fix }, colors) {
  if (!fix.isCurrent) {
    return colors.outOfDate;
  }
  return id === 'phone' ? colors.good : colors.accent;
}
