interface EmailLink {
  label: string;
  url: string;
}

export interface EmailListItem {
  label: string;
  /** Makes `label` a link. */
  url?: string;
  description: string;
  tone: 'danger' | 'warning' | 'neutral';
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
