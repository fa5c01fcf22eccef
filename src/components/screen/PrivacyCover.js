// Android hides its own preview (plugins/withPrivateRecents.js), and a browser offers no way to.
export const PrivacyCover = () => null;
