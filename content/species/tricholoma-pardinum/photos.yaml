- file: tricholoma-pardinum-1.jpg
  author: Ryane Snow
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Tricholoma_pardinum_gills.jpg
  creditConfirmed: true
- file: tricholoma-pardinum-2.jpg
  author: David Rust (incredulis)
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2012-03-28_Tricholoma_pardinum_Qu%C3%A9l_208648.jpg
  creditConfirmed: true
- file: tricholoma-pardinum-3.jpg
  author: Jose Angel Urquia Goitia
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Tricholoma_pardinum_1.jpg
  creditConfirmed: true
