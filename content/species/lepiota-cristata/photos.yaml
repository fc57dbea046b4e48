- file: lepiota-cristata-1.jpg
  author: the tnihekr at Mushroom Observer
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2011-12-01_Lepiota_cristata_(Bolton)_P._Kumm_186612.jpg
  creditConfirmed: false
