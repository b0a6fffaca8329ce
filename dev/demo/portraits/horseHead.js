const COATS = {
  Bay: { body: '#94502B', mane: '#221816', marking: 'star' },
  'Dark bay': { body: '#573426', mane: '#1A1312', marking: 'star' },
  Black: { body: '#33333B', mane: '#121216' },
  Chestnut: { body: '#B8622C', mane: '#7E3A1A', marking: 'blaze' },
  'Liver chestnut': { body: '#6F3A27', mane: '#44211A', marking: 'blaze' },
  Grey: { body: '#DEDFE2', mane: '#858993' },
  Palomino: { body: '#D9A35B', mane: '#FBF1DA', marking: 'blaze' },
  'Red roan': { body: '#B98371', mane: '#6B3224', marking: 'star' },
  'Leopard spotted': { body: '#EFE9E0', mane: '#5A463D', marking: 'spots' },
};

const OUTLINE = `M574 172 C530 180 496 208 474 250 C446 304 392 400 344 466
  C322 492 308 520 316 548 C322 574 346 588 372 584 C386 600 420 598 436 574
  C446 560 452 544 470 530 C490 514 510 498 528 486 C580 486 626 458 646 418
  C690 480 716 570 712 660 C710 710 690 750 688 800 H1200 V660
  C1140 650 1090 610 1052 540 C960 330 800 160 574 172Z`;

const drawSpot = index => `
  <ellipse cx="${540 + ((index * 211) % 640)}" cy="${280 + ((index * index * 37) % 520)}"
    rx="${7 + (index % 4) * 3}" ry="${9 + (index % 5) * 3}" fill="#5A463D"/>`;

const MARKINGS = {
  star: '<path fill="#FBF7F0" d="M474 246 Q490 262 482 280 Q464 298 440 312Z"/>',
  blaze: `<path fill="#FBF7F0" d="M478 236 Q498 258 480 288 C446 346 404 420 362 472
    Q334 500 326 540 H290Z"/>`,
  spots: Array.from({ length: 64 }, (_, index) => drawSpot(index + 1)).join(''),
};

const SHADING = `
  <g fill="#1C0F12">
    <path opacity="0.2" d="M646 418 C660 380 658 340 646 306 C700 400 800 520 796 660
      C792 720 770 760 772 800 H660Z"/>
    <path opacity="0.13" d="M528 486 C496 456 492 410 510 376 C516 436 590 462 650 400 L640 500Z"/>
    <path opacity="0.12" d="M490 372 C470 430 440 480 400 520 L440 590 L530 490 Q484 450 490 372Z"/>
    <path opacity="0.12" d="M1030 590 C950 630 890 710 880 800 H920 C924 720 970 640 1030 590Z"/>
    <ellipse cx="356" cy="560" rx="92" ry="74" opacity="0.45" filter="url(#blur)"/>
  </g>
  <g fill="#FFFFFF" opacity="0.14" filter="url(#blur)">
    <ellipse cx="572" cy="372" rx="46" ry="54"/>
    <path d="M740 380 Q880 460 900 640 Q820 540 740 380Z"/>
    <ellipse cx="1060" cy="750" rx="70" ry="80"/>
  </g>`;

const FACE = `
  <g fill="#17100F">
    <path d="M498 316 Q506 286 544 290 Q538 322 498 316Z"/>
    <path d="M340 522 C334 500 352 484 368 490 C378 500 364 506 358 516 C354 530 344 532 340 522Z"/>
  </g>
  <circle cx="518" cy="300" r="4" fill="#FFFFFF"/>
  <g fill="none" stroke="#17100F" stroke-linecap="round" stroke-width="4">
    <path opacity="0.3" d="M498 292 Q514 270 546 276"/>
    <path opacity="0.7" d="M372 583 Q394 570 412 544"/>
  </g>`;

const MANE = `M590 164 C800 126 986 310 1070 530 Q1096 594 1140 640
  Q1080 630 1044 590 Q1046 614 1054 634 Q990 590 968 520 Q962 548 968 576
  Q904 520 890 440 Q878 466 882 498 Q820 440 812 362 Q798 384 800 416
  Q744 360 738 290 Q724 308 724 338 Q680 296 672 240 Q660 254 660 276 Q616 230 590 164Z`;

const FORELOCK = `M584 166 C520 156 468 204 452 276 Q474 258 486 240
  Q486 258 480 274 Q516 250 530 222 Q534 234 530 250 Q574 216 584 166Z`;

/** Returns SVG elements of a head in profile. `colour` is a key of COATS. */
export const drawHorseHead = colour => {
  const { body, mane, marking } = COATS[colour];
  return `
    <filter id="blur" x="-1" y="-1" width="3" height="3">
      <feGaussianBlur stdDeviation="18"/>
    </filter>
    <clipPath id="outline"><path d="${OUTLINE}"/></clipPath>
    <path fill="${body}" d="M528 196 C508 156 510 112 526 78 C556 106 574 144 572 186Z"/>
    <path fill="${body}" d="${OUTLINE}"/>
    <g clip-path="url(#outline)">${MARKINGS[marking] ?? ''}${SHADING}</g>
    ${FACE}
    <path fill="${mane}" d="${MANE}"/>
    <path fill="none" stroke="${body}" opacity="0.35" stroke-width="4" stroke-linecap="round"
      d="M660 180 Q700 210 712 270 M740 200 Q784 250 790 330 M826 254 Q866 320 868 410 M916 340 Q950 410 952 490"/>
    <path fill="${mane}" d="${FORELOCK}"/>
    <path fill="${body}" d="M570 218 C552 170 564 116 594 78 C622 116 636 170 616 222Z"/>
    <path fill="#1C0F12" opacity="0.4" d="M584 200 C574 168 580 132 593 106 C606 138 608 172 584 200Z"/>`;
};
