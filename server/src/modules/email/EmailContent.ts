interface EmailLink {
  label: string;
  url: string;
}

export interface EmailListItem extends EmailLink {
  description: string;
  tone: 'danger' | 'warning';
}

/** Every string is plain text; the layout escapes it. */
export interface EmailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  items?: EmailListItem[];
  action?: EmailLink;
  footer?: string;
}

export interface AddressedEmail {
  to: string;
  content: EmailContent;
}
