- file: cantharellus-cibarius-1.jpg
  author: Strobilomyces
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Chanterelle_Cantharellus_cibarius.jpg
  creditConfirmed: true
- file: cantharellus-cibarius-2.jpg
  author: Andreas Kunze
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2007-07-14_Cantharellus_cibarius_cropped.jpg
  creditConfirmed: true
- file: cantharellus-cibarius-3.jpg
  author: Björn Sothmann
  licence: CC BY-SA 2.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Botanical_Garden_Gothenburg_and_Angg%C3%A5rdsbergen_13.08.2017_Chanterelle_-_Cantharellus_cibarius_(37248583152).jpg
  creditConfirmed: true
