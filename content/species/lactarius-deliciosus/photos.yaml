- file: lactarius-deliciosus-1.jpg
  author: Eric Steinert
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Lactarius_deliciosus.jpg
  creditConfirmed: true
- file: lactarius-deliciosus-2.jpg
  author: furtwangl / Ak ccm
  licence: CC BY 2.0
  licenceUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2009-09-28_Lactarius_deliciosus_cropped.jpg
  creditConfirmed: true
