export const keyboardProps = () => null;

export const scrollerProps = null;
