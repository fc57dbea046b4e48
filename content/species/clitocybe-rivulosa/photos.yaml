- file: clitocybe-rivulosa-2.jpg
  author: Igor (Igor_Yevdokimov)
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2016-09-14_Clitocybe_rivulosa_(Pers.)_P._Kumm_688616.jpg
  creditConfirmed: true
- file: clitocybe-rivulosa-3.jpg
  author: Jose Angel Urquia Goitia
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Clitocybe_rivulosa_2.jpg
  creditConfirmed: true
