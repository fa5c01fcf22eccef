// Ten years have 522 of these, which as Pressables would double the time that the screen takes.
export const WeekColumn = ({ name, left, width, testID, onPress }) => (
  <button
    type="button"
    data-testid={testID}
    aria-label={name}
    aria-hidden={!name}
    tabIndex={name ? 0 : -1}
    className="absolute top-0 h-full cursor-pointer"
    style={{ left, width }}
    onClick={onPress}
  />
);
