/** A yes-or-no question, with the words for its two buttons. */
export interface Question {
  title: string;
  text: string;
  yes: string;
  no?: string;
  danger?: boolean;
}
