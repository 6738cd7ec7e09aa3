interface Section {
  heading: string;
  body: string;
}

export interface PrivacyPolicy {
  languageName: string;
  title: string;
  summary: string;
  sections: Section[];
  /** The support address follows it. */
  contact: Section;
  /** In the app, the published page's address follows it. */
  published: string;
  updated: string;
}
