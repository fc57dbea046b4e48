- file: cantharellus-cinnabarinus-1.jpg
  author: Hamilton (ham) at Mushroom Observer
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Cantharellus_cinnabarinus_(Schwein.)_Schwein_352912.jpg
  creditConfirmed: true
