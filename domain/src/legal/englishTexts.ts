import type { LegalDocuments, Operator } from './types';

const DELETED_DATA =
  'We delete your address, profile, posts, comments, listings, bids, projects, applications, files, notifications, device tokens, settings, saved items and blocks. Your running auctions end without a winner. Your access ends at once, and the deletion is usually complete within half an hour.';
const RETAINED_DATA =
  'The text of your messages stays in its chats, and your polls and the counts of your votes stay, all without your profile. Delete a message or poll beforehand if it should not stay. Reports and their evidence stay with the moderators until six months after their decision; the decision itself stays, with the random id of your account. While a report about you is undecided, we keep a hash of your address so that a suspension can still apply to it. If your account was or is then suspended, we keep that hash so that the address cannot register again, until an objection succeeds (Art. 6(1)(f) GDPR). Backups are deleted after 14 days.';

export function getEnglishLegalDocuments({ name, address, email }: Operator): LegalDocuments {
  return {
    imprint: {
      title: 'Legal notice',
      sections: [
        { heading: 'Provider under § 5 DDG', text: `${name}\n${address}` },
        { heading: 'Contact', text: email },
        {
          heading: 'Point of contact under Art. 11 and 12 DSA',
          text: `Authorities and members can reach us in German or English at ${email}.`,
        },
      ],
    },
    privacy: {
      title: 'Privacy notice',
      sections: [
        { heading: 'Controller', text: `${name}\n${address}\n${email}` },
        {
          heading: 'No ads, no tracking',
          text: 'Lichthof shows no advertising, contains no analytics services and never asks for your location.',
        },
        {
          heading: 'Signing in',
          text: 'We store your university address to check your membership and to sign you in (Art. 6(1)(b) GDPR). Other members never see it. The link and code in the e-mail last 30 minutes and are stored only as hashes. We delete unconfirmed accounts after a week.',
        },
        {
          heading: 'Profile and content',
          text: 'Signed-in members see your display name, study program, semester, photo and institution, and your posts, comments and attachments. We store them until you delete them (Art. 6(1)(b) GDPR). We remove metadata such as the location from photos; PDFs stay unchanged. We delete uploads that you do not publish within three days.',
        },
        {
          heading: 'Market',
          text: 'Signed-in members see your listings with their photos and the city that you choose, and your bids with your profile, amount and time. We store both until the listing is deleted (Art. 6(1)(b) GDPR). We process no payment data.',
        },
        {
          heading: 'Saved listings, saved searches and links',
          text: 'We store the listings and searches that you save until you remove them, and compare new listings with those searches to notify you (Art. 6(1)(b) GDPR). Other members see neither, and sellers do not learn who saved their listing. The web page of a shared link shows no content.',
        },
        {
          heading: 'Projects',
          text: 'Signed-in members see your projects and how many applications they have. Only the owner of a project sees your application with your profile; once you are accepted, the members of the team chat see you too. We store applications, withdrawn ones included, until the project is deleted (Art. 6(1)(b) GDPR).',
        },
        {
          heading: 'Polls',
          text: 'In a named poll, everyone who can see the poll sees your profile beside your choice. In an anonymous poll we store only that and when you voted, and show that to nobody else; your choice is added to the counts and otherwise stays on your phone. Votes are deleted with their poll (Art. 6(1)(b) GDPR). The result PDF and the public page that confirms its hash name no member.',
        },
        {
          heading: 'Notifications and blocking',
          text: 'We keep your notifications for 90 days. We store your language, your notification settings and whom you block; other members see none of it (Art. 6(1)(b) GDPR). If you allow push notifications, we store a token for your device until you sign out, and pass it with the text of each notification to Apple (iOS) or Google (Android), also in the USA. You can withdraw the permission in the system settings at any time (Art. 6(1)(a) GDPR).',
        },
        {
          heading: 'Chats',
          text: 'Only the members of a chat can read its messages and photos in the app; people who join a group also see its earlier messages. Chats are not end-to-end encrypted. We store a message until you delete it or the last member leaves the group, and we store how far you have read and which chats you have muted (Art. 6(1)(b) GDPR). A push notification names the sender and the group, never the text.',
        },
        {
          heading: 'Search',
          text: 'Signed-in members can find your content by its words and you by your display name (Art. 6(1)(b) GDPR). You can switch off being found by name in Settings. Our server uses what you type only to answer the search; the list of recent searches stays on your phone.',
        },
        {
          heading: 'Reports and moderation',
          text: 'When a member reports something, we store their account id, the reason and their details, and a copy of the item with its files and the name and institution of its author. Only moderators see this; they have no other access to private chats. The author is not told who reported. The report and the copy stay even if the item or either account is deleted, and we delete them six months after the decision. We keep the decision, its explanation and the ids of the item, the affected account and the moderator, so that it can be reviewed and reversed (Art. 6(1)(c) and (f) GDPR).',
        },
        {
          heading: 'On your phone',
          text: 'The app stores your session, drafts and recently loaded content so that it works offline. Signing out erases all of it.',
        },
        {
          heading: 'Security and crash reports',
          text: 'To prevent abuse we count requests per account, and before sign-in per hash of the IP address, and delete the counters after a few days. Server logs contain IP addresses and are deleted after 30 days. A crash report holds only the error type, code location, app version and operating system, with no link to your account (Art. 6(1)(f) GDPR).',
        },
        {
          heading: 'Recipients',
          text: 'Our processors are Google (Firebase: database and server functions in Frankfurt, sign-in also in the USA under the EU-US Data Privacy Framework), a storage provider for files and an e-mail provider. The sign-in service receives a random identifier and your IP address, not your e-mail address.',
        },
        {
          heading: 'Deleting your account',
          text: `You can delete your account in Settings at any time. ${DELETED_DATA}\n\n${RETAINED_DATA}`,
        },
        {
          heading: 'Your rights',
          text: `“Export my data” in Settings gives you your data as a JSON file, which lists your photos and PDFs without containing them. You can also request access to your data, its correction, erasure, restriction or transfer, and object to its processing. Write to ${email}. You can complain to a data protection authority.`,
        },
      ],
    },
    terms: {
      title: 'Terms of use',
      sections: [
        {
          heading: 'Who can join',
          text: `Lichthof is a free service from ${name} for students at German universities aged 16 or over. You need your own university address and must not share your account.`,
        },
        {
          heading: 'Your content',
          text: 'Your content is yours. You allow us to store it and show it to other members until you delete it. Messages and polls that you have not deleted stay without your profile when you delete your account. Share only what you have the rights to.',
        },
        {
          heading: 'What is not allowed',
          text: 'Illegal content, insults, harassment, fraud, spam, commercial advertising, ghostwriting and automated data collection are prohibited.',
        },
        {
          heading: 'Listings and auctions',
          text: 'The market is for private offers between members. We are not a party to any sale or swap and handle no money; you arrange payment and handover yourselves. Bid only if you intend to buy. Our server’s clock decides whether a bid is in time.',
        },
        {
          heading: 'Violations',
          text: `You can report any content or member in the app. A person on our team reviews each report; we use no automated moderation. If you break these rules, we may hide content or suspend your account. We then tell you why, and we tell the reporter the outcome. While suspended, you can still export your data and delete your account. Send notices and objections to ${email}; if an objection is justified, we reverse the decision. Your right to go to court is unaffected.`,
        },
        {
          heading: 'Liability',
          text: 'Members are responsible for the content they post. We are liable for intent, gross negligence and injury to life, body or health; otherwise only for foreseeable damage from a breach of essential obligations.',
        },
        {
          heading: 'Ending and law',
          text: 'You can end your membership at any time by deleting your account in Settings. German law applies; mandatory consumer rights are unaffected.',
        },
      ],
    },
    'account-deletion': {
      title: 'Delete your account',
      sections: [
        {
          heading: 'In the Lichthof app',
          text: 'Tap your picture at the top right, open Settings and choose “Delete account”. If you want a copy first, choose “Export my data”. A suspended account finds both on the screen that explains the suspension.',
        },
        {
          heading: 'Without the app',
          text: `Write to ${email} from the university address of your account, with the subject “Delete account”. We ask you to confirm by a reply, and delete the account within a month at the latest. If you no longer have that address, tell us, and we will agree on another proof.`,
        },
        { heading: 'What is deleted', text: DELETED_DATA },
        { heading: 'What stays', text: RETAINED_DATA },
      ],
    },
  };
}
