import type { Contact } from '@/types/contact.types';

import { buildContact } from './fake-address-book';

const PORTRAIT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
  <rect width="96" height="96" fill="#bcd3e0"/>
  <path d="M10 96c2-20 18-27 38-27s36 7 38 27z" fill="#23252e"/>
  <path d="M38 70l10 24 10-24z" fill="#fff"/>
  <ellipse cx="48" cy="44" rx="17" ry="20" fill="#edc3a0"/>
  <path d="M31 45c-1 20 7 32 17 32s18-12 17-32c-4 9-9 7-17 7s-13 2-17-7z" fill="#e9e6e1"/>
  <path d="M31 35c2-18 32-18 34 0-10-6-24-6-34 0z" fill="#17181d"/>
  <g fill="none" stroke="#4a3b33" stroke-width="1.5" stroke-linecap="round">
    <circle cx="41" cy="42" r="5"/><circle cx="55" cy="42" r="5"/>
    <path d="M46 42h4M41 42v.5M55 42v.5M43 57q5 4 10 0"/>
  </g>
</svg>`;

/** Invented people. Miriam Adler is also listed in the seeded Monsey directory. */
export const SAMPLE_CONTACTS: Contact[] = [
  buildContact('Avi Stern', '+44 20 7946 0321'),
  buildContact('Chaya Rosen', '(845) 555-0118', { emails: ['chaya.rosen@example.com'] }),
  buildContact('Esther Klein', '718-555-0163', {
    phones: [
      { number: '718-555-0163', label: 'mobile' },
      { number: '718-555-0164 ext. 12', label: 'work' },
    ],
    websites: ['https://kleindesign.example'],
  }),
  buildContact('Miriam Adler', '(845) 555-0147', {
    emails: ['miriam.adler@example.com'],
    addresses: [{ street: '27 Hazel Court', city: 'Monsey', postal: '10952' }],
  }),
  buildContact('Shloimy Weiss', '+1 732 555 0186'),
  buildContact('Zeidy', '(347) 555-0172', {
    photoUri: `data:image/svg+xml,${encodeURIComponent(PORTRAIT_SVG)}`,
  }),
  buildContact('רבקה לוי', '+972 52-555-0191'),
];
