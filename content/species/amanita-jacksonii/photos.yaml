- file: amanita-jacksonii-1.jpg
  author: Bishopcp
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Amanita_jacksonii_Maine_USA.jpg
  creditConfirmed: true
- file: amanita-jacksonii-2.jpg
  author: Bigmacthealmanac
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Amanita_jacksonii_-_red_mushrooms_at_Salem_Lake_in_NC.jpg
  creditConfirmed: true
