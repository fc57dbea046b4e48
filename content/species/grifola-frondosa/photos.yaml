- file: grifola-frondosa-1.jpg
  author: Lukas from London, England
  licence: CC BY-SA 2.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Grifola_frondosa_(29715305790).jpg
  creditConfirmed: true
- file: grifola-frondosa-2.jpg
  author: Esagor at English Wikipedia
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Grifola_frondosa_cross-section.jpg
  creditConfirmed: true
