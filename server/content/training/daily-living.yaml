id: daily-living
position: 7
status: published
title:
  en: Help with daily living
  es: Ayuda con las actividades diarias
summary:
  en: How to help with bathing, dressing, eating and moving while residents stay as independent as they can.
  es: Cómo ayudar a bañarse, vestirse, comer y moverse sin quitarle independencia al residente.
citations:
  - '59A-36.011(3)(d)2.'
  - '59A-36.007(4)'
  - '59A-36.002(6)'
  - '59A-36.002(7)'
  - '429.02(1)'
  - '429.02(6)'
  - '59A-36.007(9)'
  - '59A-36.006(1)(a)4.'
  - '59A-36.006(2)(a)2.'
  - '59A-36.006(4)'
  - '59A-36.012(2)(g)'
  - '59A-36.014(3)(d)'
  - '59A-36.015(3)(f)'
reviewedOn: 2027-01-10
lessons:
  - id: independence
    title:
      en: Help only as much as needed
      es: Ayude solo lo necesario
    body:
      en: |
        Activities of daily living are the things we all do to care for ourselves: walking, bathing, dressing, eating, grooming and using the toilet.

        Each resident gets the supervision or help that they need. The health assessment in their record says what that is.

        Your goal is to keep the resident **as independent as possible**. Doing everything for someone may be faster, but it takes away what they can still do.

        ## On your shift

        A resident can put on his shirt but cannot close the buttons. Let him choose the shirt and put it on. Then offer to help with the buttons.

        If he suddenly needs much more help than usual, write it down and tell the person in charge.
      es: |
        Las actividades de la vida diaria son las que todos hacemos para cuidarnos: caminar, bañarnos, vestirnos, comer, arreglarnos e ir al baño.

        Cada residente recibe la supervisión o la ayuda que necesita. La evaluación de salud de su expediente indica cuál es.

        Su meta es que el residente sea **lo más independiente posible**. Hacérselo todo puede ser más rápido, pero le quita lo que todavía puede hacer.

        ## En su turno

        Un residente puede ponerse la camisa, pero no abotonarla. Deje que la escoja y se la ponga. Luego ofrézcale ayuda con los botones.

        Si de repente necesita mucha más ayuda que de costumbre, anótelo y avise a la persona a cargo.
  - id: personal-care
    title:
      en: Personal care and meals
      es: Cuidado personal y comidas
    body:
      en: |
        ## Bathing

        Gather the supplies and adjust the water. Help the resident in and out. Wash and dry the places they cannot reach. Some residents only need you nearby.

        ## Dressing and grooming

        Help them choose clothes, put them on and take them off. Help with shaving and with care of the mouth, hair and nails.

        ## Using the toilet

        Help them get there, undress, sit and clean up. You may help change a brief, and with routine emptying of a catheter or ostomy bag. Protect their privacy.

        ## Eating

        Cut food, pour drinks, or feed a resident who cannot do it alone. Encourage eating at the dining table, with adapted utensils if needed.

        Residents who get help with daily living have their weight recorded twice a year.
      es: |
        ## El baño

        Prepare lo necesario y ajuste el agua. Ayude al residente a entrar y salir. Lave y seque las partes que no alcanza. Algunos solo necesitan que usted esté cerca.

        ## Vestirse y arreglarse

        Ayúdelo a escoger, ponerse y quitarse la ropa. También a afeitarse y a cuidarse la boca, el pelo y las uñas.

        ## Ir al inodoro

        Ayúdelo a llegar, desvestirse, sentarse y asearse. Puede ayudar a cambiar el pañal y con el vaciado de rutina de la bolsa de una sonda o de ostomía. Cuide su privacidad.

        ## Comer

        Corte la comida, sirva las bebidas o dé de comer a quien no pueda solo. Anímelo a comer en el comedor, con cubiertos adaptados si los necesita.

        A quienes reciben ayuda con estas actividades se les anota el peso dos veces al año.
  - id: moving-safely
    title:
      en: Walking and transfers
      es: Caminar, levantarse y sentarse
    body:
      en: |
        ## Walking

        You may support the resident's hand, elbow or arm, hold their support belt or push their wheelchair.

        ## Transfers

        A transfer is a move between the bed and standing, or between the bed and a chair. You guide with words, touch or physical help. More than one person may help.

        Assisting does not mean doing all the lifting. If a resident can no longer take part, or stays in bed all day, tell the person in charge. The administrator must check that the facility can still meet their needs.

        ## Walkers and other devices

        Learn how a device works **before** you use it with a resident. It must be clean, in good repair and safe. Report a loose brake or worn tip right away.
      es: |
        ## Caminar

        Puede sostener la mano, el codo o el brazo del residente, sujetar su cinturón de apoyo o empujar su silla de ruedas.

        ## Transferencias

        Una transferencia es pasar de la cama a estar de pie o a una silla, y al revés. Usted guía con palabras, con el tacto o con ayuda física. Puede ayudar más de una persona.

        Ayudar no es cargar todo el peso. Si el residente ya no puede colaborar o pasa el día en cama, avise a la persona a cargo. El administrador debe confirmar que el centro aún puede atenderlo.

        ## Andadores y otros aparatos

        Aprenda cómo funciona un aparato **antes** de usarlo con un residente. Debe estar limpio, en buen estado y sin peligros. Informe enseguida de un freno flojo o una goma gastada.
