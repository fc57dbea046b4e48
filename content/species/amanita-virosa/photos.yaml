- file: amanita-virosa-1.jpg
  author: Pieria
  licence: Public domain
  licenceUrl: null
  sourceUrl: https://commons.wikimedia.org/wiki/File:Amanita_virosa-04.jpg
  creditConfirmed: true
- file: amanita-virosa-2.jpg
  author: Jose Angel Urquia Goitia
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Amanita_virosa_azpitik.jpg
  creditConfirmed: true
