- file: lactarius-torminosus-1.jpg
  author: S. Rae
  licence: CC BY 2.0
  licenceUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Lactarius_torminosus_-_Flickr_-_S._Rae_(1).jpg
  creditConfirmed: false
- file: lactarius-torminosus-2.jpg
  author: S. Rae
  licence: CC BY 2.0
  licenceUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Lactarius_torminosus_-_Flickr_-_S._Rae_(2).jpg
  creditConfirmed: false
