- file: psilocybe-semilanceata-1.jpg
  author: Alan Rockefeller
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Psilocybe.semilanceata.Alan.jpg
  creditConfirmed: false
- file: psilocybe-semilanceata-2.jpg
  author: Arp
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Psilocybe_semilanceata_6514.jpg
  creditConfirmed: false
