/** The sign-in code in the newest e-mail. */
export const mailedCode = ({ inbox }) => /\d{4} ?\d{4}/.exec(inbox.messages().at(-1).text)[0];
