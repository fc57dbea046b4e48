- file: stropharia-rugosoannulata-1.jpg
  author: Ann B. (Ann F. Berger) at Mushroom Observer
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2011-05-19_Stropharia_rugosoannulata_Farl._ex_Murrill_183478.jpg
  creditConfirmed: true
- file: stropharia-rugosoannulata-2.jpg
  author: Jack Smith (Mushroom) at Mushroom Observer
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2017-04-18_Stropharia_rugosoannulata_Farl._ex_Murrill_738722.jpg
  creditConfirmed: true
