const LARGE_PASTE = 20_000;

// A browser pastes line by line, which takes seconds for thousands of them. This sets a large paste in one step.
export function PasteArea({ onChangeText, children }) {
  function takeLargePaste(event) {
    const text = event.clipboardData.getData("text");
    if (text.length < LARGE_PASTE) return;
    event.preventDefault();
    const { value, selectionStart, selectionEnd } = event.target;
    onChangeText(value.slice(0, selectionStart) + text + value.slice(selectionEnd));
  }

  return (
    <div className="contents" onPaste={takeLargePaste}>
      {children}
    </div>
  );
}
