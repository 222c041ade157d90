import sharp from 'sharp';
import type { Facility } from '../../src/directory/facility.entity.js';

/** Draws a fictional license certificate on a desk, as a JPEG. */
export function drawProofPhoto({ name, beds }: Facility, holderName: string, licenseNumber: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="#6B5442"/>
    <g transform="rotate(-1.5 400 300)" fill="#14382B" font-family="serif" text-anchor="middle">
      <rect x="50" y="45" width="700" height="510" fill="#FFFDF4"/>
      <rect x="72" y="67" width="656" height="466" fill="none" stroke="#1F5A44" stroke-width="5"/>
      <circle cx="645" cy="440" r="46" fill="#E9C987"/>
      <text x="400" y="120" font-size="18" letter-spacing="4">SAMPLE DOCUMENT</text>
      <text x="400" y="180" font-size="32" font-weight="bold">Assisted Living Facility License</text>
      <text x="400" y="270" font-size="34" font-weight="bold">${name}</text>
      <text x="400" y="320" font-size="26" font-style="italic">Issued to ${holderName}</text>
      <text x="400" y="380" font-size="26">License #${licenseNumber} · ${beds} beds</text>
      <text x="400" y="510" font-size="16">Fictional. Not issued by any agency.</text>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
