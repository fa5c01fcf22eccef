// A phone works its controls from a keyboard by itself. React Native Web gives Space to buttons only, and the arrow
// keys to nothing.
const ARROW_STEPS = { ArrowRight: 1, ArrowDown: 1, ArrowLeft: -1, ArrowUp: -1 };

function radioBeside(radio, step) {
  const radios = [...radio.closest('[role="radiogroup"]').querySelectorAll('[role="radio"]')];
  return radios.at((radios.indexOf(radio) + step) % radios.length);
}

export const keyboardProps = (role) =>
  role !== "button" && {
    onKeyDown(event) {
      const step = role === "radio" && ARROW_STEPS[event.key];
      if (!step && event.key !== " ") return;
      event.preventDefault();
      const target = step ? radioBeside(event.currentTarget, step) : event.currentTarget;
      target.focus();
      target.click();
    },
  };

// Lets the keyboard scroll an area that holds nothing to focus.
export const scrollerProps = { tabIndex: 0 };
