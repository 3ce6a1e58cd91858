export interface Article {
  title: string;
  sections: { heading: string; text: string }[];
}

export const COMMUNITY_RULES: Article = {
  title: 'Community rules',
  sections: [
    {
      heading: 'No private homes',
      text: 'Add only places that are open to visitors. Never pin where someone lives, and ask before you photograph people.',
    },
    {
      heading: 'No trespass',
      text: 'If getting there takes a climbed fence or a real risk, it doesn’t belong on the map.',
    },
    {
      heading: 'No fragile sites',
      text: 'Leave out nesting grounds, rare plants, unprotected ruins and sacred places that more visitors would harm.',
    },
    {
      heading: 'No abuse',
      text: 'We don’t tolerate hate, harassment, sexual content or spam, in places, notes or profiles.',
    },
    {
      heading: 'Your own words and photos',
      text: 'Share only what you made or may share. It stays yours, and you allow Backlane to show it.',
    },
    {
      heading: 'When a rule is broken',
      text: 'Report the place, note or person, or block them. Three reports hide a place until a moderator has looked. Moderators can hide content and ban accounts.',
    },
  ],
};

export const PRIVACY: Article = {
  title: 'Privacy',
  sections: [
    {
      heading: 'What everyone sees',
      text: 'Your name, handle, photo, bio, reputation, places and who you follow. A visit that you share appears on that place with your name and the month. Nobody can list where you have been.',
    },
    {
      heading: 'What other people don’t see',
      text: 'Your email, collections, saved places, private visits and the people you block. Moderators see reports and feedback.',
    },
    {
      heading: 'Your location',
      text: 'It is used on your phone for distances and to ask for the places around you. We keep no record of where you are.',
    },
    {
      heading: 'Your photos',
      text: 'Location and camera details are removed on your phone before a photo is uploaded.',
    },
    {
      heading: 'Who handles the data',
      text: 'Accounts and places are stored with Google Firebase, and Google Maps draws the map. There are no ads, and nothing is sold.',
    },
    {
      heading: 'Your choices',
      text: 'In Settings you can download your data or delete your account. Deleting hides everything at once and erases it within 30 days.',
    },
  ],
};

export const CREDITS: Article = {
  title: 'Credits',
  sections: [
    { heading: 'Places', text: 'The stories and photos belong to the people who added them.' },
    {
      heading: 'Towns, districts and regions',
      text: 'From GeoNames (geonames.org), shortened for this app, under the Creative Commons Attribution 4.0 licence. Other names of regions are from ISO 3166-2 and Unicode CLDR, under the Unicode licence.',
    },
    { heading: 'Country borders', text: 'From country-coder by the Rapid editor contributors, under the ISC licence.' },
    { heading: 'Map', text: 'The map’s provider and its data are credited on the map itself.' },
    {
      heading: 'Software',
      text: 'Built with React Native, Expo, Firebase and Tamagui. The icons are by Lucide, under the ISC licence.',
    },
  ],
};
