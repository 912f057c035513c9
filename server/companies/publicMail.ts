/** Anyone can get an address at these, so one of them would let the world into a company. */
const EXACT = new Set(
  `gmail.com googlemail.com msn.com icloud.com me.com mac.com aol.com aim.com ymail.com
   rocketmail.com proton.me protonmail.com protonmail.ch pm.me rediffmail.com rediff.com sify.com
   indiatimes.com zoho.com zoho.in zohomail.com zohomail.in mail.com email.com fastmail.com hey.com
   duck.com tuta.com tuta.io tutanota.com web.de t-online.de mail.ru qq.com 163.com 126.com naver.com
   orange.fr wanadoo.fr free.fr sfr.fr laposte.net videotron.ca sympatico.ca comcast.net
   mailinator.com yopmail.com`.split(/\s+/),
);

/** These have a domain in many countries: yahoo.co.in, hotmail.fr, live.com.au. */
const WORLDWIDE = /^(yahoo|hotmail|outlook|live|gmx|yandex)\.(com|net|((co|com)\.)?[a-z]{2})$/;

export function isPublicMailDomain(domain: string): boolean {
  return EXACT.has(domain) || WORLDWIDE.test(domain);
}
