- file: trametes-versicolor-1.jpg
  author: Norbert Nagel
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Trametes_versicolor_-_Coriolus_versicolor_-_Polyporus_versicolor_-_Schmetterlingstramete_-_Bunte_Tramete_-_Schmetterlingsporling_-_01.jpg
  creditConfirmed: true
- file: trametes-versicolor-2.jpg
  author: Ermell
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Trametes_Versicolor-20191227-RM-145922.jpg
  creditConfirmed: true
