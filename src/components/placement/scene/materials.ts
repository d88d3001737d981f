import { Color, DoubleSide, ShaderMaterial, Vector2, Vector3 } from 'three';
import { REST_AXIS_ANGLE_RAD } from '../../../domain/placement/region';
import { PATH_POINT_COUNT } from '../../../domain/placement/restPath';
import type { RestSize } from '../../../domain/placement/restSize';
import type { Shoulder } from '../../../domain/placement/shoulder';
import { sceneColors } from './sceneColors';

// These shaders need no texture, shadow map or GL extension, which expo-gl supports in part.

const VERTEX_SHADER = /* glsl */ `
  varying vec3 meshPosition;
  varying vec3 viewNormal;
  varying vec2 restPosition;

  void main() {
    meshPosition = position;
    viewNormal = normalMatrix * normal;
    restPosition = uv;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  }
`;

/** A large key light, a fill and a rim light, all fixed to the camera. */
const STUDIO_LIGHTING = /* glsl */ `
  uniform vec3 rimColor;
  varying vec3 viewNormal;

  vec3 applyLighting(vec3 albedo, float ambient, float gloss) {
    vec3 normal = normalize(viewNormal);
    vec3 keyDirection = normalize(vec3(-0.42, 0.62, 0.62));
    float key = pow(max(dot(normal, keyDirection) * 0.75 + 0.25, 0.0), 1.9);
    float fill = max(dot(normal, normalize(vec3(0.8, -0.1, 0.55))), 0.0);
    float rim = pow(max(1.0 - abs(normal.z), 0.0), 3.0) * smoothstep(-0.6, 0.8, normal.x + normal.y);
    float highlight = pow(max(dot(normal, normalize(keyDirection + vec3(0, 0, 1))), 0.0), 28.0);
    vec3 light = mix(key * vec3(1.0, 0.97, 0.93) + fill * vec3(0.15, 0.17, 0.17), vec3(1.0), ambient);
    return albedo * light + rim * rimColor * 0.3 + highlight * gloss;
  }

  /** Returns 1 where signedDistance is negative, with an edge one pixel wide. */
  float fillInside(float signedDistance) {
    return clamp(0.5 - signedDistance / max(fwidth(signedDistance), 1e-5), 0.0, 1.0);
  }
`;

const BODY_FRAGMENT_SHADER = /* glsl */ `
  ${STUDIO_LIGHTING}
  uniform vec3 bodyColor;
  uniform vec3 regionColor;
  uniform vec3 restPath[${PATH_POINT_COUNT}];
  uniform float restRadius;
  uniform vec2 regionCenter;
  uniform vec2 regionRadii;
  uniform float regionMinimumZ;
  uniform float regionOpacity;
  uniform vec2 fadeRange;
  varying vec3 meshPosition;

  /** The first and last segments lie under the rest's round ends. */
  float measureRestDistance() {
    float nearest = 1e6;
    for (int index = 1; index < ${PATH_POINT_COUNT - 2}; index++) {
      vec3 offset = meshPosition - restPath[index];
      vec3 segment = restPath[index + 1] - restPath[index];
      float fraction = clamp(dot(offset, segment) / dot(segment, segment), 0.0, 1.0);
      nearest = min(nearest, length(offset - segment * fraction));
    }
    return nearest;
  }

  vec3 drawRegion(vec3 albedo) {
    vec2 axis = vec2(${Math.cos(REST_AXIS_ANGLE_RAD)}, ${Math.sin(REST_AXIS_ANGLE_RAD)});
    vec2 offset = meshPosition.xy - regionCenter;
    float radius = length(vec2(dot(offset, axis), dot(offset, vec2(-axis.y, axis.x))) / regionRadii);
    float coverage = 0.4 * fillInside(radius - 1.0) + 0.6 * fillInside(abs(radius - 1.0) - 0.025);
    return mix(albedo, regionColor, coverage * regionOpacity * step(regionMinimumZ, meshPosition.z));
  }

  void main() {
    float contactShadow = 1.0 - smoothstep(0.8, 2.0, measureRestDistance() / restRadius);
    vec3 color = applyLighting(drawRegion(bodyColor), 0.13, 0.035);
    color *= 1.0 - contactShadow * contactShadow * (1.0 - regionOpacity) * vec3(0.5, 0.62, 0.7);
    gl_FragColor = vec4(gl_FrontFacing ? color : bodyColor * 0.2, 1.0);
    #include <colorspace_fragment>
    // Fades out the open lower edge. The canvas is composited with premultiplied alpha.
    gl_FragColor *= smoothstep(fadeRange.x, fadeRange.y, meshPosition.y);
  }
`;

const REST_FRAGMENT_SHADER = /* glsl */ `
  ${STUDIO_LIGHTING}
  uniform vec3 topColor;
  uniform vec3 wallColor;
  uniform vec3 markColor;
  uniform float restRadius;
  uniform float restHalfLength;
  uniform float restOpacity;
  varying vec2 restPosition;

  void main() {
    vec2 fromAxis = vec2(max(abs(restPosition.x) - restHalfLength + restRadius, 0.0), restPosition.y);
    float edge = length(fromAxis) / restRadius;
    float center = length(restPosition) / restRadius;
    vec3 albedo = mix(topColor, wallColor, smoothstep(0.9, 0.99, edge));
    albedo = mix(albedo, markColor, 0.28 * fillInside(abs(edge - 0.7) - 0.018));
    vec3 color = applyLighting(albedo, 0.46, 0.1);
    float mark = 0.25 * fillInside(center - 0.46) + 0.75 * fillInside(center - 0.24);
    gl_FragColor = vec4(mix(color, markColor, mark), max(restOpacity, max(mark, smoothstep(0.8, 0.95, edge) * 0.85)));
    #include <colorspace_fragment>
  }
`;

const FADE_HEIGHT_PER_WIDTH = 0.28;

export class BodyMaterial extends ShaderMaterial {
  constructor(
    { region, suggestedAnchor, bottomY, widthMm }: Shoulder,
    restSize: RestSize
  ) {
    super({
      vertexShader: VERTEX_SHADER,
      fragmentShader: BODY_FRAGMENT_SHADER,
      side: DoubleSide,
      uniforms: {
        rimColor: { value: new Color(sceneColors.rimLight) },
        bodyColor: { value: new Color(sceneColors.body) },
        regionColor: { value: new Color(sceneColors.region) },
        restPath: {
          value: Array.from({ length: PATH_POINT_COUNT }, () => new Vector3()),
        },
        restRadius: { value: restSize.widthMm / 2 },
        regionCenter: { value: region.center },
        regionRadii: { value: region.radii },
        regionMinimumZ: { value: suggestedAnchor.anchorZ / 2 },
        regionOpacity: { value: 0 },
        fadeRange: {
          value: new Vector2(bottomY, bottomY + FADE_HEIGHT_PER_WIDTH * widthMm),
        },
      },
    });
  }

  /** Moves the rest's contact shadow. */
  setRestPath(skinPoints: Vector3[]): void {
    this.uniforms.restPath!.value = skinPoints;
  }

  setRegionVisible(isVisible: boolean): void {
    this.uniforms.regionOpacity!.value = Number(isVisible);
  }
}

const TRANSLUCENT_REST_OPACITY = 0.5;

export class RestMaterial extends ShaderMaterial {
  constructor({ lengthMm, widthMm }: RestSize) {
    super({
      vertexShader: VERTEX_SHADER,
      fragmentShader: REST_FRAGMENT_SHADER,
      transparent: true,
      uniforms: {
        rimColor: { value: new Color(sceneColors.restTop) },
        topColor: { value: new Color(sceneColors.restTop) },
        wallColor: { value: new Color(sceneColors.restWall) },
        markColor: { value: new Color(sceneColors.restMark) },
        restRadius: { value: widthMm / 2 },
        restHalfLength: { value: lengthMm / 2 },
        restOpacity: { value: 1 },
      },
    });
  }

  setTranslucent(isTranslucent: boolean): void {
    this.uniforms.restOpacity!.value = isTranslucent ? TRANSLUCENT_REST_OPACITY : 1;
  }
}
